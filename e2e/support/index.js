export { expect } from '@playwright/test';

export * from './api';
export * from './capture';
export * from './device';
export { API_URL } from './environment';
export { test } from './fixtures';
export * from './phone';
