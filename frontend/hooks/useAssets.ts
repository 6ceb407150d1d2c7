// The formulas and figures that the surrounding sheet, pool or exercise set refers to.
import type { Assets } from '@pupitre/core';
import { createContext, useContext } from 'react';

export const AssetsContext = createContext<Assets>({ glyphs: {}, formulas: {}, figures: {} });

export const useAssets = (): Assets => useContext(AssetsContext);
