import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Scene, ScreenDeclaration } from './scene';
import { STATES } from './states';

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');
const loadModule = createRequire(__filename);

/** Turns `/incidents/[id]/edit` into `incidents-id-edit`. */
function formatScreenName(route: string) {
  return route.match(/[\w-]+/g)?.join('-') ?? 'home';
}

function expandScreen(domain: string, screen: ScreenDeclaration): Scene[] {
  const optionsByName = {
    content: {},
    ...Object.fromEntries(screen.states?.map((state) => [state, STATES[state](screen)]) ?? []),
    ...screen.scenes,
  };
  return Object.entries(optionsByName).map(([name, options]) => ({
    ...screen,
    ...options,
    id: `${domain}/${formatScreenName(screen.route)}/${name}`,
  }));
}

/** Returns the scenes of every file in `scenes/`, each of which exports `screens`. */
export function listScenes(): Scene[] {
  return readdirSync(SCENES_DIRECTORY).flatMap((fileName) => {
    const screens: ScreenDeclaration[] = loadModule(path.join(SCENES_DIRECTORY, fileName)).screens;
    return screens.flatMap((screen) => expandScreen(path.parse(fileName).name, screen));
  });
}
