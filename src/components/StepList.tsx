export {default} from './List';
