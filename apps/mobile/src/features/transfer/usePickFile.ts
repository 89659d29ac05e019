import type { PickedFile } from '../../services/files';
import { useServices, useTask } from '../data';

/** Opens the phone's file picker. Backing out of it does nothing. */
export function usePickFile(onPicked: (file: PickedFile) => unknown): () => void {
  const { files } = useServices();
  return useTask(async () => {
    const file = await files.pick();
    if (file) await onPicked(file);
  }).run;
}
