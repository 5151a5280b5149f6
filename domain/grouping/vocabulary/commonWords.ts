import type { Phrases } from './phrases';

/** Words that headlines often capitalise and that are seldom part of a name. */
export const COMMON_WORDS: Phrases = `about, again, all, already, always, amazing, among, annual, any,
  around, award*, back, ball, battle, become*, better, between, biggest, blue, bold, boost*, both,
  break*, bring*, build*, bye, call*, captain*, career, center, change*, chart, check*, city, class,
  close*, club, college, combine, come*, comeback, community, complete*, concern*, confirm*,
  continue*, could, county, crucial, daily, debut, decision*, defender*, depth, despite, down, during,
  each, edition, elite, emerge*, end*, even, ever, every, everyone, everything, exclusive, expect*,
  expert*, face*, familiar, favorite*, few, field, final, find*, fit, fits, fix*, football,
  foundation, franchise, friend, full, future, give*, go, goes, going, got, half, happy, head, health,
  help*, here, high, historic, history, hit*, home, honor*, host*, hot, i, im, important, inside,
  insider*, instant, issue*, job, jersey*, just, know*, last, latest, lead*, league, let*, like,
  lineup, list*, listen, live, look*, made, make*, man, many, me, media, meet*, miss*, moment*, more,
  morning, move*, much, my, national, need*, network, news, next, night, note*, notebook, nothing,
  number*, off, offseason, old, once, only, open*, opinion, opponent*, other, our, out, over, park,
  plan*, play*, player*, playmaker*, plus, point*, position*, post*, postgame, practice*, pregame,
  preseason, pro, problem*, profile, promising, prospect*, question*, quick, quiet*, rank*, rankings,
  reaction, read*, ready, real, really, reason*, record*, remain*, result*, return*, review*, right,
  ring, road, role, room, roster, roundup, run*, schedule*, score*, season*, see*, series, set*,
  several, she, so, social, some, special, sports, spot*, stadium, staff, stand*, start*, starter*,
  state, stats, status, stay*, still, stop*, story, struggle*, team*, tech, than, them, then, there,
  these, thing*, those, through, ticket*, today, tonight, too, total, tough, tracker, turn*, tv, under,
  university, up, update*, upgrade, us, very, video, watch*, way, we, weapon*, weekend, weekly, work*,
  world, worth, wrong, year*, yet, you, your, zone, christmas, thanksgiving`;

/** Words that make the end of a title the name of an outlet. */
export const OUTLET_WORDS: Phrases = `the, news, sport, sports, times, post, press, journal, daily,
  herald, tribune, gazette, courier, chronicle, inquirer, observer, dispatch, sentinel, star, sun,
  globe, today, weekly, magazine, illustrated, report, wire, network, nation, central, insider,
  media, radio, tv, online, blog, website, site, rumors, analysis`;
