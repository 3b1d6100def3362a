/** Gradle and Xcode run this before a release build, so that a bad setting fails there and not at launch. */
const fs = require('node:fs');
const path = require('node:path');

const ENV_FILE_PATH = path.join(__dirname, '..', '.env');

if (fs.existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!apiUrl.startsWith('https://')) {
  console.error(
    `error: EXPO_PUBLIC_API_URL="${apiUrl}" must be an https:// address. Set it in .env.`,
  );
  process.exit(1);
}
