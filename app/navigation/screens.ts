import type { ComponentType } from 'react';
import type { Routes, ScreenProps, TabRoutes } from '@/components/routes';

/** In the order of the tab bar. */
export const TAB_SCREENS: Partial<Record<keyof TabRoutes, ComponentType>> = {};

export const STACK_SCREENS: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> } = {};
