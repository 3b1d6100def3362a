/** Checks the native projects as far as is possible without Xcode and the Android SDK. */
const { checkAndroidProject } = require('./native/checkAndroidProject');
const {
  checkAutolinking,
  checkCodegen,
} = require('./native/checkDependencies');
const { checkIosProject } = require('./native/checkIosProject');

const CHECKS = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
};

async function runChecks() {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    try {
      await runCheck();
      console.log(`${name}: ok`);
    } catch (error) {
      console.error(`${name}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

runChecks();
