import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type Query,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Account } from '../../account/account';
import { useAccount } from './useAccount';

const LOCAL = 'local';
const idOf: (query: unknown) => string = memoize(() => uniqueId());

// Local data changes only through actions, and is dropped with the screen that shows it.
const localOptions = {
  staleTime: Infinity,
  gcTime: 0,
  networkMode: 'always',
  retry: false,
} as const;

/**
 * Returns an `enabled` callback that is true while the screen is focused, and refetches stale
 * queries on focus. `useIsFocused` would re-render both screens in full on every navigation.
 */
function useFocusGate(): () => boolean {
  const client = useQueryClient();
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      // The `stale` filter reads a flag that observers keep false while they are disabled.
      const predicate = (query: Query): boolean => query.isStaleByTime(localOptions.staleTime);
      void client.refetchQueries(
        { queryKey: [LOCAL], type: 'active', predicate },
        { cancelRefetch: false },
      );
    }, [client]),
  );
  return () => navigation.isFocused();
}

/**
 * Part of each query key. When it changes, a screen drops its rows in the same render that gives it
 * the new catalog, even while it is covered.
 */
const useGeneration = (): string => useStore(useAccount().generation);

/** Reads local data, and again after any action. A covered screen waits until it is shown. */
export function useRead<Args extends unknown[], View>(
  query: (account: Account, ...args: Args) => Promise<View>,
  ...args: Args
): UseQueryResult<View> {
  const account = useAccount();
  const generation = useGeneration();
  return useQuery({
    ...localOptions,
    queryKey: [LOCAL, generation, idOf(query), args],
    queryFn: () => query(account, ...args),
    enabled: useFocusGate(),
    placeholderData: (previousView, previousQuery) =>
      previousQuery?.queryKey[1] === generation ? previousView : undefined,
  });
}

/** Like `useRead`, for what is needed outside any screen. */
export function useAlwaysRead<View>(
  query: (account: Account) => Promise<View>,
  initialData: View,
): View {
  const account = useAccount();
  const queryKey = [LOCAL, idOf(query)];
  return useQuery({ ...localOptions, queryKey, queryFn: () => query(account), initialData })
    .data as View;
}

/** A long list, read a page at a time. `query` gives the items after `last`; none ends the list. */
export function usePagedRead<Args extends unknown[], Item>(
  query: (account: Account, last: NoInfer<Item> | null, ...args: Args) => Promise<Item[]>,
  ...args: Args
): UseInfiniteQueryResult<Item[]> {
  const account = useAccount();
  return useInfiniteQuery({
    ...localOptions,
    queryKey: [LOCAL, useGeneration(), idOf(query), args],
    queryFn: ({ pageParam }) => query(account, pageParam as Item | null, ...args),
    initialPageParam: null as Item | null,
    getNextPageParam: (page: Item[]) => page.at(-1),
    select: joinPages,
    enabled: useFocusGate(),
  });
}

const joinPages = <Item>({ pages }: { pages: Item[][] }): Item[] => pages.flat();

export function useRereadAll(): () => Promise<void> {
  const client = useQueryClient();
  return useCallback(async () => {
    // A first read that is still under way began before the change, and would not be repeated.
    await client.cancelQueries({ queryKey: [LOCAL] });
    await client.invalidateQueries({ queryKey: [LOCAL] });
  }, [client]);
}
