export {boundOn} from '../../../../scripts/support/BindingHabits.js';
