import MoreScreen from './MoreScreen';

export const tabs = [
  {
    name: 'More',
    title: 'More',
    icon: 'dots-horizontal-circle',
    component: MoreScreen,
    isVisible: () => true,
  },
];
export const screens = [];
