import { hash } from 'node:crypto';

// The preset's native mock returns undefined, and the backend checks the verifier's digest.
export { randomUUID } from 'node:crypto';
export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const digestStringAsync = async (algorithm, text) => hash(algorithm, text);
