import TextField from './TextField';

export default TextField;
