export {buildWeb as default} from '../../../scripts/support/WebHost.js';
