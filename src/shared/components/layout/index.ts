export { EmptyState, LoadingState } from './EmptyState';
export { IconBadge, type Tone } from './IconBadge';
export { Notice } from './Notice';
export { layoutStyles, Row } from './Row';
export { Screen } from './Screen';
