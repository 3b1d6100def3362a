/**
 * Writes the OpenAPI file, the app's API types and the shared input rules.
 * With --check, writes nothing and fails if one of them is stale.
 */
const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY, runManage } = require('./runManage');

async function generateFiles() {
  const {
    default: openapiTS,
    astToString,
    COMMENT_HEADER,
  } = await import('openapi-typescript');
  const schema = runManage('spectacular', '--validate', '--fail-on-warn');
  return {
    'server/openapi.yaml': schema,
    'src/services/api/schema.d.ts':
      COMMENT_HEADER + astToString(await openapiTS(schema)),
    'src/constants/rules.json': runManage('export_rules'),
  };
}

generateFiles().then(files => {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) {
      fs.writeFileSync(filePath, content);
    } else if (fs.readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
});
