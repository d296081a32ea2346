export const STACK_OPTIONS = { headerShown: false } as const;

export const FORM_OPTIONS = {
  // Not a native modal presentation: on iOS that would sit above the app lock and the toast.
  animation: 'slide_from_bottom',
  // iOS 26 goes back on a swipe from anywhere, which would take a drag along the slider.
  fullScreenGestureEnabled: false,
} as const;
