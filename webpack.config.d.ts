import type {Configuration} from 'webpack';

export default function createConfig(
  environment: object,
  options: Pick<Configuration, 'mode'>,
): Configuration;
