// The phone, whose bundle has every screen. LaterScreen.web.js gives the browser the same name.
export {NamedScreen as LaterScreen} from './NamedScreen.js';
