export type SampleScenario = 'new' | 'six-months' | 'lapsed';

export interface SampleAccount {
  id: string;
  email: string;
  password: string;
  /** The training history that the dev app loads for this account. */
  scenario: SampleScenario;
}

const password = 'train-every-day';

export const sampleAccounts: readonly SampleAccount[] = [
  {
    id: '5a3b1e00-0000-4000-8000-000000000001',
    email: 'new@tokkun.test',
    password,
    scenario: 'new',
  },
  {
    id: '5a3b1e00-0000-4000-8000-000000000002',
    email: 'veteran@tokkun.test',
    password,
    scenario: 'six-months',
  },
  {
    id: '5a3b1e00-0000-4000-8000-000000000003',
    email: 'lapsed@tokkun.test',
    password,
    scenario: 'lapsed',
  },
];
