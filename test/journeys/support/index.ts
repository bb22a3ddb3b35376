export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { test } from './fixtures';
export type { Phone } from './phone';
export { submitSignInForm } from './signInForm';
