// Source: the FAA's flight review rule, 14 CFR 61.56, which leaves the choice of maneuvers to the instructor.
import { createTemplate, FLIGHT_LESSON, GROUND_LESSON, REGULATORY } from "./createTemplate";

export const FLIGHT_REVIEW_TEMPLATE = createTemplate({
  id: "flight-review",
  name: "Flight Review",
  pathType: "other",
  description: "At least an hour on the ground and an hour in the air. The maneuvers are suggestions.",
  rating: null,
  rows: [
    ["documents", REGULATORY, "Certificate, medical and logbook checked"],
    ["goals", GROUND_LESSON, "Recent flying and goals for the review"],
    ["operating-rules", GROUND_LESSON, "Part 91 operating and flight rules", "§ 61.56(a)"],
    ["airspace", GROUND_LESSON, "Airspace, weather minimums and TFRs"],
    ["airworthiness", GROUND_LESSON, "Airworthiness and inspections"],
    ["flight-planning", GROUND_LESSON, "Weather, performance and fuel planning"],
    ["personal-minimums", GROUND_LESSON, "Risk management and personal minimums"],
    ["ground-hour", REGULATORY, "1 hour of ground training", "§ 61.56(a)"],
    ["preflight", FLIGHT_LESSON, "Preflight, taxi and runway safety"],
    ["navigation", FLIGHT_LESSON, "Navigation, avionics and diversion"],
    ["steep-turns", FLIGHT_LESSON, "Steep turns"],
    ["stalls", FLIGHT_LESSON, "Slow flight and stalls"],
    ["instruments", FLIGHT_LESSON, "Basic instruments and unusual attitudes"],
    ["emergencies", FLIGHT_LESSON, "Engine failure and other emergencies"],
    ["normal-landings", FLIGHT_LESSON, "Normal and crosswind landings"],
    ["short-soft-field", FLIGHT_LESSON, "Short-field and soft-field operations"],
    ["go-around", FLIGHT_LESSON, "Go-around"],
    ["flight-hour", REGULATORY, "1 hour of flight training", "§ 61.56(a)"],
    ["debrief", GROUND_LESSON, "Debrief and proficiency plan"],
    ["signoff", REGULATORY, "Flight review sign-off", "§ 61.56(c)", "flightReview"],
  ],
});
