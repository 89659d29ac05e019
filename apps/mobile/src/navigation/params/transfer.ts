export type TransferParams = { Import: undefined };
