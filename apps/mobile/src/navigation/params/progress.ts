import type { LocalDate } from '@tokkun/rules';

export type ProgressParams = {
  SessionDetail: { sessionId: number };
  EditSession: { sessionId: number };
  LogWorkout: { day: LocalDate; routineId: string | null };
};
