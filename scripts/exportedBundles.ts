import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

export interface ExportedBundle {
  platform: string;
  /** The bundle and its assets. */
  filePaths: string[];
  /** The modules in the bundle, as `/src/App.tsx`. */
  sourcePaths: string[];
}

export function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Describes the output of `expo export --source-maps`. */
export function readExportedBundles(): ExportedBundle[] {
  const { fileMetadata } = readJsonFile<ExportMetadata>(
    path.join(OUTPUT_DIRECTORY, 'metadata.json'),
  );
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    filePaths: [bundle, ...assets.map((asset) => asset.path)].map((filePath) =>
      path.join(OUTPUT_DIRECTORY, filePath),
    ),
    sourcePaths: readJsonFile<{ sources: string[] }>(path.join(OUTPUT_DIRECTORY, `${bundle}.map`))
      .sources,
  }));
}
