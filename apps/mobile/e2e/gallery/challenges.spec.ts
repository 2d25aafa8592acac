import { defineScreenshots } from "../support/define-screenshots"
import { runChallengeFlow } from "../support/run-challenge-flow"

defineScreenshots({ title: "challenges" }, runChallengeFlow)
