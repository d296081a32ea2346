export const STACK_OPTIONS = { headerShown: false } as const;

// Not a native modal presentation: on iOS that would sit above the app lock and the toast.
export const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;
