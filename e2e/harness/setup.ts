import { closeApps } from './openApp';

afterEach(async () => {
  const pageErrors = await closeApps();
  expect(pageErrors).toEqual([]);
});
