import { cronDetector } from './cron';
import { filetimeDetector } from './filetime';
import { httpDateDetector } from './httpDate';
import { isoDateDetector } from './isoDate';
import { isoDurationDetector } from './isoDuration';
import { unixTimestampDetector } from './unixTimestamp';

export const TIME_DETECTORS = [
  isoDateDetector,
  httpDateDetector,
  unixTimestampDetector,
  filetimeDetector,
  isoDurationDetector,
  cronDetector,
] as const;
