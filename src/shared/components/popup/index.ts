export { Dialog, DialogsSuspendedContext } from './Dialog';
export { DialogFrame } from './DialogFrame';
