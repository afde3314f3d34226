export { AmountRow } from './AmountRow';
export { Card } from './Card';
export { Chip } from './Chip';
export { MenuRow } from './MenuRow';
