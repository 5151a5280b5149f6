import { ANALYSIS } from './analysis';
import { CITY } from './city';
import { EXTENSION } from './extension';
import { GAME } from './game';
import { INJURY } from './injury';
import { LEAGUE } from './league';
import { MOVES } from './moves';
import { TRADE } from './trade';

export const SECTIONS = [TRADE, INJURY, EXTENSION, GAME, MOVES, ANALYSIS, CITY, LEAGUE];
