import { exportWebApp } from './webExport';

export default async function globalSetup(): Promise<void> {
  await exportWebApp('production');
}
