import { awsArnDetector } from './awsArn';
import { fileModeDetector } from './fileMode';
import { integerDetector } from './integer';
import { ksuidDetector } from './ksuid';
import { objectIdDetector } from './objectId';
import { semverDetector } from './semver';
import { snowflakeDetector } from './snowflake';
import { traceparentDetector } from './traceparent';
import { ulidDetector } from './ulid';
import { uuidDetector } from './uuid';

export const IDENTIFIER_DETECTORS = [
  uuidDetector,
  ulidDetector,
  ksuidDetector,
  objectIdDetector,
  snowflakeDetector,
  traceparentDetector,
  awsArnDetector,
  semverDetector,
  fileModeDetector,
  integerDetector,
] as const;
