export { expect } from '@playwright/test';

export * from '../../apps/api/test/support';
export * from './chromium';
export * from './fixtures';
export * from './steps';
