export {
  type AppDependencies,
  DependenciesProvider,
  useDependencies,
} from './DependenciesProvider';
export type * from './device';
export type * from './files';
export type * from './images';
export type * from './views';
