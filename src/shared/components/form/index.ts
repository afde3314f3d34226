export { CodeField } from './CodeField';
export { FieldError } from './FieldError';
export { RadioList } from './RadioList';
export { Segments } from './Segments';
export { SwitchTrack } from './SwitchTrack';
export { TextField } from './TextField';
