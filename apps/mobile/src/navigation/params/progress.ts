export type ProgressParams = {
  SessionDetail: { sessionId: number };
  EditSession: { sessionId: number };
};
