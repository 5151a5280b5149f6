import type { Synonyms } from './phrases';

export const STAFF_POSITIONS = {
  'head coach': 'head coach, hc, head coaching',
  'offensive coordinator': 'offensive coordinator*, oc',
  'defensive coordinator': 'defensive coordinator*, dc',
  coach: `coach, coordinator, assistant, line coach, offensive line coach, defensive line coach,
    ol coach, o line coach, dl coach, qb coach, qbs coach, quarterbacks coach, receivers coach,
    linebackers coach, backs coach, ends coach, special teams coordinator, game coordinator`,
  'general manager': 'general manager, gm',
} satisfies Synonyms;

/** Positions that outlets use for the same player are one term. */
export const PLAYER_POSITIONS: Synonyms = {
  quarterback: 'quarterback*, qb, qbs, qb1, qb2, signal caller',
  'running back': 'running back*, rb, rbs, tailback, halfback, fullback, fb',
  receiver: 'wide receiver*, receiver*, wr, wrs, wideout*, pass catcher*',
  'tight end': 'tight end*, te, tes',
  'offensive line': `offensive line, offensive lineman, offensive linemen, o line, o lineman, ol,
    offensive tackle*, left tackle, right tackle, swing tackle, ot, lt, rt, t,
    offensive guard, guard, guards, g, og, lg, rg, center, c`,
  'defensive line': `defensive line, defensive lineman, defensive linemen, d line, dl,
    defensive tackle*, nose tackle, dt, dts, nt`,
  'edge rusher': `edge rusher*, edge defender, edge, pass rusher*, pass rush, defensive end*, de,
    outside linebacker*, olb`,
  linebacker: 'linebacker*, inside linebacker*, lb, lbs, ilb',
  cornerback: 'cornerback*, corner, corners, cb, cbs, defensive back*, db, dbs',
  safety: 'safety, safeties, s, fs, ss',
  kicker: 'kicker*, placekicker, k, pk, kicking',
  punter: 'punter*, p',
  'long snapper': 'long snapper*, ls',
};
