import { createContext } from 'react';
import type { Database } from '../database/database';
import type { AppPlatform } from '../platform/types';
import type { ServiceContext } from '../services/types';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useDatabase(): Database {
  return useServiceContext().database;
}

export function usePlatform(): AppPlatform {
  return useServiceContext().platform;
}
