import type { LocalDate, MeasurementKind } from '@tokkun/rules';

export type ProgressParams = {
  Body: { kind: MeasurementKind };
  SessionDetail: { sessionId: number };
  EditSession: { sessionId: number };
  LogWorkout: { day: LocalDate; routineId: string | null };
};
