export { Button, type ButtonProps } from './Button';
export { IconButton } from './IconButton';
export { Touchable } from './Touchable';
