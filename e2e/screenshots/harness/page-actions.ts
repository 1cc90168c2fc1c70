import type { PageAction } from './scene';

export function selectTab(name: string | RegExp): PageAction {
  return (page) => page.getByRole('tab', { name }).click();
}
