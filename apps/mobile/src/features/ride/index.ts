export { ResumeRideRow } from './components/ResumeRideRow';
export { RideGuide } from './components/RideGuide';
export { useStartRide } from './hooks/use-start-ride';
