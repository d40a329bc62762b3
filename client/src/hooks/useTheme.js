import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {PALETTES} from '../constants/theme';

export const ColorSchemeContext = createContext('light');

export const useColors = () => PALETTES[useContext(ColorSchemeContext)];

// Turns `colors => styles` into a hook. Each scheme's sheet is built once.
export function themedStyles(build) {
  const sheets = {};
  return function useStyles() {
    const scheme = useContext(ColorSchemeContext);
    sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme]));
    return sheets[scheme];
  };
}
