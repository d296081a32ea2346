import type { emotions as english } from '../en/emotions';

export const emotions: typeof english = {
  names: {
    joy: 'Alegria',
    sadness: 'Tristeza',
    anger: 'Raiva',
    anxiety: 'Ansiedade',
    indifference: 'Indiferença',
  },
  intensities: {
    veryMild: 'Muito leve',
    mild: 'Leve',
    moderate: 'Moderada',
    strong: 'Forte',
    veryStrong: 'Muito forte',
  },
  intensityValue: '{{name}}, {{intensity}} de 5',
  chooseIntensity: 'Deslize ou toque',
};
