import {findHermesGaps} from './HermesGaps.js';

const FOREIGN_PACKAGES = ['react-native-web', 'react-dom', 'sql.js', 'sqlite3', 'fastify', 'sequelize'];
const FOREIGN_FILES = /^(web|server|scripts|bench|checks|js\/platform\/browser)\/|\/__test__\/|\.(web|node)\.js$/;

const isLibrary = (file) => file.includes('node_modules/');

const isForeign = (file) =>
  isLibrary(file) ? FOREIGN_PACKAGES.some((name) => file.includes(`node_modules/${name}/`)) : FOREIGN_FILES.test(file);

/** What is wrong with a phone bundle made of `files`, which are relative to the project. */
export function findBundleFaults(files) {
  return files.flatMap((file) => {
    if (isForeign(file)) {
      return [`${file} is browser, Node or server code`];
    }
    const isAppCode = !isLibrary(file) && file.endsWith('.js');
    return isAppCode ? findHermesGaps(file).map((gap) => `${gap} is missing on Hermes`) : [];
  });
}
