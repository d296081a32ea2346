export const emotions = {
  names: {
    joy: 'Joy',
    sadness: 'Sadness',
    anger: 'Anger',
    anxiety: 'Anxiety',
    indifference: 'Indifference',
  },
  intensities: {
    veryMild: 'Very mild',
    mild: 'Mild',
    moderate: 'Moderate',
    strong: 'Strong',
    veryStrong: 'Very strong',
  },
  intensityValue: '{{name}}, {{intensity}} of 5',
  chooseIntensity: 'Slide or tap',
};
