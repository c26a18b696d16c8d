// The rows that both Private Pilot templates share, one array per phase of training.
// Sources: FAA Private Pilot Airplane ACS (FAA-S-ACS-6C), 14 CFR 61 and 14 CFR 141 Appendix B.
import { STUDENT_CERTIFICATE_ROW, TSA_CHECK_ROW } from "./commonRows";
import { FLIGHT_LESSON, FLIGHT_TASK, GROUND_LESSON, GROUND_TASK, REGULATORY } from "./createTemplate";

/** Covers every maneuver of § 61.87(d), under its ACS task code where it has one. */
export const PRE_SOLO_ROWS = [
  TSA_CHECK_ROW,
  ["aerodynamics", GROUND_LESSON, "Aerodynamics, engines and systems", "§ 61.105(b)(10)"],
  ["preflight", FLIGHT_TASK, "Preflight assessment", "PA.II.A"],
  ["flight-deck", FLIGHT_TASK, "Flight deck management", "PA.II.B"],
  ["engine-start", FLIGHT_TASK, "Engine starting", "PA.II.C"],
  ["taxiing", FLIGHT_TASK, "Taxiing", "PA.II.D"],
  ["before-takeoff", FLIGHT_TASK, "Before takeoff check", "PA.II.F"],
  ["level-flight", FLIGHT_LESSON, "Straight-and-level flight and turns", "§ 61.87(d)(4)"],
  ["climbs", FLIGHT_LESSON, "Climbs and climbing turns", "§ 61.87(d)(5)"],
  ["descents", FLIGHT_LESSON, "Descents with high and low drag", "§ 61.87(d)(8)"],
  ["postflight", FLIGHT_TASK, "After landing, parking and securing", "PA.XII.A"],
  STUDENT_CERTIFICATE_ROW,
  ["medical", REGULATORY, "Medical certificate or BasicMed", "§ 61.23"],
  ["systems", GROUND_TASK, "Operation of systems", "PA.I.G"],
  ["stall-awareness", GROUND_LESSON, "Stall awareness and spin recovery", "§ 61.105(b)(11)"],
  ["slow-flight", FLIGHT_TASK, "Maneuvering during slow flight", "PA.VII.A"],
  ["power-off-stalls", FLIGHT_TASK, "Power-off stalls", "PA.VII.B"],
  ["power-on-stalls", FLIGHT_TASK, "Power-on stalls", "PA.VII.C"],
  ["spin-awareness", GROUND_TASK, "Spin awareness", "PA.VII.D"],
  ["steep-turns", FLIGHT_TASK, "Steep turns", "PA.V.A"],
  ["ground-reference", FLIGHT_TASK, "Ground reference maneuvers", "PA.V.B"],
  ["radio", GROUND_LESSON, "Radio procedures", "§ 61.105(b)(5)"],
  ["safe-operation", GROUND_LESSON, "Safe operation, traffic and wake", "§ 61.105(b)(7)"],
  ["communications", FLIGHT_TASK, "Radio, light signals and runway lighting", "PA.III.A"],
  ["traffic-patterns", FLIGHT_TASK, "Traffic patterns", "PA.III.B"],
  ["collision-avoidance", FLIGHT_LESSON, "Collision, windshear and wake avoidance", "§ 61.87(d)(7)"],
  ["normal-takeoff", FLIGHT_TASK, "Normal takeoff and climb", "PA.IV.A"],
  ["normal-landing", FLIGHT_TASK, "Normal approach and landing", "PA.IV.B"],
  ["go-around", FLIGHT_TASK, "Go-around and rejected landing", "PA.IV.N"],
  ["crosswind", FLIGHT_LESSON, "Crosswind takeoffs and landings", "§ 61.87(d)(3)"],
  ["forward-slip", FLIGHT_TASK, "Forward slip to a landing", "PA.IV.M"],
  ["malfunctions", FLIGHT_TASK, "Systems and equipment malfunctions", "PA.IX.C"],
  ["emergency-descent", FLIGHT_TASK, "Emergency descent", "PA.IX.A"],
  ["emergency-landing", FLIGHT_TASK, "Emergency approach and landing", "PA.IX.B"],
  ["regulations", GROUND_LESSON, "Part 61 and Part 91 regulations", "§ 61.105(b)(1)"],
  ["airworthiness", GROUND_TASK, "Airworthiness requirements", "PA.I.B"],
  ["airspace", GROUND_TASK, "National Airspace System", "PA.I.E"],
  ["weather-hazards", GROUND_LESSON, "Weather hazards and windshear", "§ 61.105(b)(6)"],
  ["weight-balance", GROUND_LESSON, "Weight and balance", "§ 61.105(b)(9)"],
  ["density-altitude", GROUND_LESSON, "Density altitude", "§ 61.105(b)(8)"],
  ["pre-solo-test", REGULATORY, "Pre-solo knowledge test", "§ 61.87(b)", "preSoloKnowledge"],
  ["pre-solo-training", REGULATORY, "Pre-solo flight training sign-off", "§ 61.87(c)", "preSoloFlightTraining"],
];

export const FIRST_SOLO_ROWS = [
  ["solo-signoff", REGULATORY, "Solo sign-off", "§ 61.87(n)", "soloInitial"],
  ["first-solo", FLIGHT_LESSON, "First solo", "§ 61.87"],
  ["local-solo", FLIGHT_LESSON, "Solo in the practice area"],
];

/** With PRE_SOLO_ROWS, covers the training that § 61.93(e) requires before a solo cross-country. */
export const DUAL_CROSS_COUNTRY_ROWS = [
  ["performance", GROUND_TASK, "Performance and limitations", "PA.I.F"],
  ["vx-vy-climbs", FLIGHT_LESSON, "Best-angle and best-rate climbs", "§ 61.93(e)(11)"],
  ["soft-takeoff", FLIGHT_TASK, "Soft-field takeoff and climb", "PA.IV.C"],
  ["soft-landing", FLIGHT_TASK, "Soft-field approach and landing", "PA.IV.D"],
  ["short-takeoff", FLIGHT_TASK, "Short-field takeoff and climb", "PA.IV.E"],
  ["short-landing", FLIGHT_TASK, "Short-field approach and landing", "PA.IV.F"],
  ["instrument-level", FLIGHT_TASK, "Straight-and-level on instruments", "PA.VIII.A"],
  ["instrument-climbs", FLIGHT_TASK, "Constant-speed climbs on instruments", "PA.VIII.B"],
  ["instrument-descents", FLIGHT_TASK, "Constant-speed descents on instruments", "PA.VIII.C"],
  ["instrument-turns", FLIGHT_TASK, "Turns to headings on instruments", "PA.VIII.D"],
  ["unusual-attitudes", FLIGHT_TASK, "Recovery from unusual attitudes", "PA.VIII.E"],
  ["instrument-radio", FLIGHT_TASK, "Radio and navigation on instruments", "PA.VIII.F"],
  ["weather", GROUND_TASK, "Weather information", "PA.I.C"],
  ["charts", GROUND_LESSON, "VFR charts and navigation", "§ 61.105(b)(4)"],
  ["aim", GROUND_LESSON, "AIM and advisory circulars", "§ 61.105(b)(3)"],
  ["preflight-action", GROUND_LESSON, "Preflight action and alternatives", "§ 61.105(b)(13)"],
  ["decision-making", GROUND_LESSON, "Aeronautical decision making", "§ 61.105(b)(12)"],
  ["human-factors", GROUND_TASK, "Human factors", "PA.I.H"],
  ["survival-gear", GROUND_TASK, "Emergency equipment and survival gear", "PA.IX.D"],
  ["flight-planning", GROUND_TASK, "Cross-country flight planning", "PA.I.D"],
  ["pilotage", FLIGHT_TASK, "Pilotage and dead reckoning", "PA.VI.A"],
  ["navigation-systems", FLIGHT_TASK, "Navigation systems and radar services", "PA.VI.B"],
  ["weather-in-flight", FLIGHT_LESSON, "Judging weather and visibility in flight", "§ 61.93(e)(3)"],
  ["terrain", FLIGHT_LESSON, "Hazardous local terrain", "§ 61.93(e)(7)"],
  ["other-airports", FLIGHT_LESSON, "Arriving at and leaving other airports", "§ 61.93(e)(5)"],
  ["diversion", FLIGHT_TASK, "Diversion", "PA.VI.C"],
  ["lost-procedures", FLIGHT_TASK, "Lost procedures", "PA.VI.D"],
  ["dual-xc-hours", REGULATORY, "3 hours of dual cross-country", "§ 61.109(a)(1) / 141 App. B"],
  ["night-operations", GROUND_TASK, "Night operations", "PA.XI.A"],
  ["night-landings", FLIGHT_LESSON, "10 night takeoffs and full-stop landings", "§ 61.109(a)(2) / 141 App. B"],
  ["night-xc", FLIGHT_LESSON, "Night cross-country over 100 NM", "§ 61.109(a)(2) / 141 App. B"],
  ["night-hours", REGULATORY, "3 hours of night training", "§ 61.109(a)(2) / 141 App. B"],
];

export const SOLO_CROSS_COUNTRY_ROWS = [
  ["xc-signoff", REGULATORY, "Solo cross-country training sign-off", "§ 61.93(c)", "soloCrossCountryTraining"],
  ["xc-plan", REGULATORY, "Solo cross-country planning sign-off", "§ 61.93(c)(3)", "soloCrossCountryFlight"],
  ["first-solo-xc", FLIGHT_LESSON, "First solo cross-country", "§ 61.93"],
  ["towered-landings", FLIGHT_LESSON, "3 solo full stops at a towered airport", "§ 61.109(a)(5) / 141 App. B"],
];

export const TEST_PREPARATION_ROWS = [
  ["pilot-qualifications", GROUND_TASK, "Pilot qualifications", "PA.I.A"],
  ["ntsb", GROUND_LESSON, "NTSB accident reporting", "§ 61.105(b)(2)"],
  ["knowledge-signoff", REGULATORY, "Private knowledge test sign-off", "§ 61.103", "privateKnowledgeTest"],
  ["knowledge-test", REGULATORY, "Private knowledge test passed", "§ 61.103"],
  ["missed-questions", REGULATORY, "Private missed questions reviewed", "§ 61.39", "knowledgeTestDeficiencies"],
  ["instrument-hours", REGULATORY, "3 hours of instrument training", "§ 61.109(a)(3) / 141 App. B"],
  ["mock-oral", GROUND_LESSON, "Private mock oral exam"],
  ["mock-checkride", FLIGHT_LESSON, "Private mock checkride"],
  ["dual-hours", REGULATORY, "20 hours of dual instruction", "§ 61.109(a) / 141 App. B"],
];

export const CHECKRIDE_ROWS = [
  ["prerequisites", REGULATORY, "Private checkride prerequisites", "§ 61.39", "practicalTestPrerequisites"],
  ["checkride-signoff", REGULATORY, "Private checkride sign-off", "§ 61.103", "privatePracticalTest"],
  ["checkride", REGULATORY, "Private checkride passed", "§ 61.103"],
];
