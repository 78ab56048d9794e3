/** Animations end at once. The library's own mock lacks useReducedMotion and loads the whole library for each file. */
import { useState } from 'react';
import { View } from 'react-native';

function returnArgument<Value>(value: Value): Value {
  return value;
}

export function useSharedValue(initialValue: number) {
  return useState(() => {
    let value = initialValue;
    return { get: () => value, set: (nextValue: number) => void (value = nextValue) };
  })[0];
}

export const useAnimatedStyle = (buildStyle: () => object) => buildStyle();
export const useReducedMotion = () => false;
export const interpolate = (value: number, inputs: number[], outputs: number[]) => outputs[inputs.indexOf(value)];
export const withRepeat = returnArgument;
export const withSpring = returnArgument;
export const withTiming = returnArgument;
export const FadeInUp = { duration: returnArgument };

export default { View, createAnimatedComponent: returnArgument };
