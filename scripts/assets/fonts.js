import { readFile } from 'node:fs/promises';

import { writeAsset } from './output.js';

const OUTPUT_DIRECTORY = 'src/assets/fonts';
const WEIGHTS = { Regular: 400, SemiBold: 600, Bold: 700, ExtraBold: 800 };

function readFontPackageFile(relativePath) {
  return readFile(
    new URL(
      import.meta.resolve(`@expo-google-fonts/nunito-sans/${relativePath}`),
    ),
  );
}

/** Android finds a font by file name and iOS by PostScript name, so the two are made equal. */
export async function generateFonts() {
  for (const [style, weight] of Object.entries(WEIGHTS)) {
    const font = await readFontPackageFile(
      `${weight}${style}/NunitoSans_${weight}${style}.ttf`,
    );
    await writeAsset(`${OUTPUT_DIRECTORY}/NunitoSans-${style}.ttf`, font);
  }
  await writeAsset(
    `${OUTPUT_DIRECTORY}/OFL.txt`,
    await readFontPackageFile('LICENSE_FONT'),
  );
}
