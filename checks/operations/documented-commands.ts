import { readFileSync } from 'node:fs';

const PAGE_PATH = 'docs/deployment.md';

/** Returns the first code block under `heading`, so that a check runs what operators read. */
export function readCodeBlock(heading: string): string {
  const pattern = new RegExp(`^#+ ${heading}$.*?^\`{3}\\w+$(.*?)^\`{3}$`, 'ms');
  const block = pattern.exec(readFileSync(PAGE_PATH, 'utf8'))?.[1];
  if (!block) throw new Error(`${PAGE_PATH} has no code block under the heading ${heading}`);
  return block.trim();
}
