import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { BUILT_IN_SKILLS } from '@content/skills';
import { buildInteractionModel } from '../functions/src/voice/alexa/interactionModel';
import { runCommand } from './support/runCommand';

const OUTPUT_PATH = 'dist/alexa/interactionModel.json';

runCommand(async () => {
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, JSON.stringify(buildInteractionModel(BUILT_IN_SKILLS), null, 2));
  console.log(`Wrote ${OUTPUT_PATH} with ${BUILT_IN_SKILLS.length} skills.`);
});
