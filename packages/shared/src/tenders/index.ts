export { getTenderRemainingMs, getTenderStatus, sortTenders } from './tender-status';
