// Sources: FAA Instrument Rating Airplane ACS (FAA-S-ACS-8C) and 14 CFR 61.65.
import { TSA_CHECK_ROW } from "./commonRows";
import { createTemplate, FLIGHT_LESSON, FLIGHT_TASK, GROUND_LESSON, GROUND_TASK, REGULATORY } from "./createTemplate";

export const INSTRUMENT_TEMPLATE = createTemplate({
  id: "instrument",
  name: "Instrument Rating",
  pathType: "part61",
  description: "Attitude flying, holds, approaches and IFR cross-country, with every ACS task and sign-off.",
  rating: "instrument",
  rows: [
    TSA_CHECK_ROW,
    ["pilot-certificate", REGULATORY, "Private pilot certificate", "§ 61.65(a)"],
    ["medical", REGULATORY, "Medical for the instrument rating", "§ 61.23"],

    // Attitude instrument flying
    ["instruments", GROUND_TASK, "Flight instruments and avionics", "IR.II.B"],
    ["systems", GROUND_TASK, "Aircraft systems for IFR", "IR.II.A"],
    ["flight-deck-check", FLIGHT_TASK, "Instrument flight deck check", "IR.II.C"],
    ["scan", FLIGHT_LESSON, "Scan, pitch and power settings", "§ 61.65(c)(4)"],
    ["instrument-flight", FLIGHT_TASK, "Instrument flight", "IR.IV.A"],
    ["postflight", FLIGHT_TASK, "Postflight instrument check", "IR.VIII.A"],
    ["partial-panel", FLIGHT_LESSON, "Partial panel, timed and compass turns", "§ 61.65(c)(4)"],
    ["unusual-attitudes", FLIGHT_TASK, "Recovery from unusual attitudes", "IR.IV.B"],

    // Navigation and clearances
    ["regulations", GROUND_LESSON, "IFR regulations", "§ 61.65(b)(1)"],
    ["aim", GROUND_LESSON, "IFR procedures in the AIM", "§ 61.65(b)(2)"],
    ["atc", GROUND_LESSON, "ATC system and procedures", "§ 61.65(b)(3)"],
    ["navigation", GROUND_LESSON, "IFR navigation and approach systems", "§ 61.65(b)(4)"],
    ["tracking", FLIGHT_TASK, "Intercepting, tracking and DME arcs", "IR.V.A"],
    ["clearances", FLIGHT_TASK, "Compliance with ATC clearances", "IR.III.A"],
    ["holding", FLIGHT_TASK, "Holding procedures", "IR.III.B"],

    // Approaches
    ["charts", GROUND_LESSON, "En route and approach charts", "§ 61.65(b)(5)"],
    ["non-precision", FLIGHT_TASK, "Non-precision approach", "IR.VI.A"],
    ["precision", FLIGHT_TASK, "Precision approach", "IR.VI.B"],
    ["missed-approach", FLIGHT_TASK, "Missed approach", "IR.VI.C"],
    ["circling", FLIGHT_TASK, "Circling approach", "IR.VI.D"],
    ["landing", FLIGHT_TASK, "Landing from an instrument approach", "IR.VI.E"],
    ["partial-panel-approach", FLIGHT_TASK, "Approach without primary instruments", "IR.VII.D"],

    // Cross-country
    ["weather-products", GROUND_LESSON, "Weather reports, forecasts and trends", "§ 61.65(b)(6)"],
    ["weather-hazards", GROUND_LESSON, "Critical weather and windshear", "§ 61.65(b)(8)"],
    ["weather", GROUND_TASK, "Weather information", "IR.I.B"],
    ["safe-operation", GROUND_LESSON, "Safe and efficient IFR operation", "§ 61.65(b)(7)"],
    ["decision-making", GROUND_LESSON, "Aeronautical decision making", "§ 61.65(b)(9)"],
    ["crew-resources", GROUND_LESSON, "Crew resource management", "§ 61.65(b)(10)"],
    ["flight-planning", GROUND_TASK, "Cross-country flight planning", "IR.I.C"],
    ["en-route", FLIGHT_TASK, "Departure, en route and arrival", "IR.V.B"],
    ["lost-communications", FLIGHT_TASK, "Loss of communications", "IR.VII.A"],
    ["long-xc", FLIGHT_LESSON, "250 NM IFR cross-country", "§ 61.65(d)"],

    // Tests
    ["pilot-qualifications", GROUND_TASK, "Pilot qualifications", "IR.I.A"],
    ["knowledge-signoff", REGULATORY, "Instrument knowledge test sign-off", "§ 61.65(a)", "instrumentKnowledgeTest"],
    ["knowledge-test", REGULATORY, "Instrument knowledge test passed", "§ 61.65(a)"],
    ["missed-questions", REGULATORY, "Instrument missed questions reviewed", "§ 61.39", "knowledgeTestDeficiencies"],
    ["pic-xc-hours", REGULATORY, "50 hours of cross-country as PIC", "§ 61.65(d)"],
    ["airplane-xc-hours", REGULATORY, "10 PIC cross-country hours in airplanes", "§ 61.65(d)"],
    ["mock-oral", GROUND_LESSON, "Instrument mock oral exam"],
    ["mock-checkride", FLIGHT_LESSON, "Instrument mock checkride"],
    ["preparation-hours", REGULATORY, "3 hours of instrument checkride prep", "§ 61.65(d)(2)(i)"],
    ["dual-hours", REGULATORY, "15 hours with an instrument instructor", "§ 61.65(d)"],
    ["instrument-hours", REGULATORY, "40 hours of instrument time", "§ 61.65(d)"],
    [
      "prerequisites",
      REGULATORY,
      "Instrument checkride prerequisites",
      "§ 61.39",
      "instrumentPracticalTestPrerequisites",
    ],
    ["checkride-signoff", REGULATORY, "Instrument checkride sign-off", "§ 61.65(a)", "instrumentPracticalTest"],
    ["checkride", REGULATORY, "Instrument checkride passed", "§ 61.65(a)"],
  ],
});
