import type { Clock } from '../platform/device';
import { NativeHashpenny } from './specs/NativeHashpenny';

export const clock: Clock = {
  getNow: () => new Date(),
  getUptimeMs: () => NativeHashpenny.getUptimeMs(),
};
