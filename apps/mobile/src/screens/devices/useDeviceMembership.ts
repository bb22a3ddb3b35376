import { CommonActions } from '@react-navigation/native';
import { useIsMutating, useQuery } from '@tanstack/react-query';
import type { Device, Page } from '@tiltwatch/contracts';
import { useEffect, useRef } from 'react';
import { showToast } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import { deviceListOptions } from '../../services/deviceList';
import { DELETE_DEVICES_MUTATION_KEY } from './deleteDevices';
import { getRouteDeviceId, isNewDeviceRoute } from './deviceRoutes';
import { describeMembershipChange, subtractMembers, type Member } from './membership';

// Assigning many devices sends one event for each.
const MESSAGE_DEBOUNCE_MS = 300;

function selectMembers(page: Page<Device>): Member[] {
  return page.items.map(({ id, name }) => ({ id, name }));
}

function useMembershipMessage(members: Member[] | undefined): void {
  const navigation = useAppNavigation();
  const isDeleting = useIsMutating({ mutationKey: DELETE_DEVICES_MUTATION_KEY }) > 0;
  const announcedMembersRef = useRef(members);

  useEffect(() => {
    if (!members || isDeleting) return;
    // The first list is not a change.
    const announcedMembers = announcedMembersRef.current ?? members;
    announcedMembersRef.current = announcedMembers;

    const timer = setTimeout(() => {
      announcedMembersRef.current = members;
      const { routes } = navigation.getState();
      const removed = subtractMembers(announcedMembers, members);
      // Device Settings confirms a device that this user has just added.
      const added = subtractMembers(members, announcedMembers).filter(
        ({ id }) => !routes.some((route) => isNewDeviceRoute(route, id)),
      );
      const message = describeMembershipChange(added, removed);
      if (message) showToast(message, removed.length > 0 ? 'neutral' : 'good');
    }, MESSAGE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [members, isDeleting, navigation]);
}

function useCloseRemovedScreens(members: Member[] | undefined): void {
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!members) return;
    const state = navigation.getState();
    const routes = state.routes.filter((route) => {
      const deviceId = getRouteDeviceId(route);
      return deviceId === undefined || members.some(({ id }) => id === deviceId);
    });
    if (routes.length < state.routes.length)
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }, [members, navigation]);
}

/** Announces devices that join or leave the account, and closes the screens of those that leave. */
export function useDeviceMembership(): void {
  const { data: members } = useQuery({ ...deviceListOptions, select: selectMembers });
  useMembershipMessage(members);
  useCloseRemovedScreens(members);
}
