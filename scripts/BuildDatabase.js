import {ensureBundledDatabase} from './support/BundledDatabase.js';
import {runCommand} from './support/Command.js';

runCommand(ensureBundledDatabase);
