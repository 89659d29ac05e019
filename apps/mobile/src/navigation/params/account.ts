export type AccountParams = {
  Onboarding: undefined;
  Paywall: undefined;
  Settings: undefined;
  Credits: undefined;
};
