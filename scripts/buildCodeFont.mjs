// Writes JetBrains Mono without its ligatures, which would draw FEEL's `>=` and `!=` as other symbols.
// The font joins them through contextual alternates, and React Native cannot switch those off on iOS or Android.
import { createFont } from 'fonteditor-core';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const sourcePath = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf',
);
const outputDirectory = new URL('../src/theme/generated/', import.meta.url);

// fonteditor-core writes no GSUB table, which is where the alternates are defined.
const options = { type: 'ttf', hinting: true };
const fontBytes = createFont(readFileSync(sourcePath), options).write(options);

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(new URL('JetBrainsMonoNoLigatures.ttf', outputDirectory), fontBytes);
